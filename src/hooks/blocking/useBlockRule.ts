import type { BlockRule } from '../../native/NativeBlocking';
import { useAppSelector } from '../../storage/hooks';
import { createDefaultRule, type AppIdentity } from '../../utils/blockRule';

/** Returns the stored rule of `app`, or one that is off. */
export function useBlockRule(app: AppIdentity): BlockRule {
    return useAppSelector(state => state.blockRules.byPackageName[app.packageName]) ?? createDefaultRule(app);
}

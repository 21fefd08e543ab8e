import { getServiceState, isRuleActive, type ServiceState } from '../utils/blockRule';
import type { RootState } from './rootReducer';

/** The state of the accessibility service matters only while a rule needs it. */
export function selectBlockingStatus(state: RootState): ServiceState | 'unused' {
    const hasActiveRule = Object.values(state.blockRules.byPackageName).some(isRuleActive);
    return hasActiveRule ? getServiceState(state.permissionState) : 'unused';
}

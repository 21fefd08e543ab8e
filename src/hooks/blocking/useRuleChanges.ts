import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import type { RuleChange } from '../../constants/routes';
import type { BlockRule, GroupRule } from '../../native/NativeBlocking';
import { createBlockRuleChange } from '../../storage/blockRules';
import { createGroupRuleChange } from '../../storage/groupRules';
import type { RootState } from '../../storage/rootReducer';
import { createDefaultRule, isCoveringNewApp, isSwitchingOn } from '../../utils/blockRule';

interface RuleChanges {
    requestBlockRule: (nextRule: BlockRule) => void;
    requestGroupRule: (nextRule: GroupRule) => void;
}

/** Stores a rule, or opens the disclosure for it when it starts to restrict an app without consent or the service. */
export function useRuleChanges(): RuleChanges {
    const { navigate } = useNavigation();
    const store = useStore<RootState>();

    function requestChange(ruleChange: RuleChange, isServiceRequired: boolean): void {
        const { accessibilityEnabled, disclosureAcceptedAt } = store.getState().permissionState;
        if (isServiceRequired && (!accessibilityEnabled || disclosureAcceptedAt === null)) {
            navigate('Disclosure', { ruleChange });
        } else {
            store.dispatch(ruleChange.applyAction);
        }
    }

    return {
        requestBlockRule: nextRule => {
            const storedRule = store.getState().blockRules.byPackageName[nextRule.packageName];
            const isServiceRequired = isSwitchingOn(storedRule ?? createDefaultRule(nextRule), nextRule);
            requestChange(createBlockRuleChange(storedRule, nextRule), isServiceRequired);
        },
        requestGroupRule: nextRule => {
            const storedRule = store.getState().groupRules.byId[nextRule.id];
            requestChange(createGroupRuleChange(storedRule, nextRule), isCoveringNewApp(storedRule, nextRule));
        },
    };
}

import { MINUTES_PER_DAY } from '../../constants/time';
import type { BlockRule, GroupRule, ScheduleCondition } from '../../native/NativeBlocking';
import type { GuardedSetting } from './guardedSetting';

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

function hasRemovedItem<Item>(before: Item[], after: Item[]): boolean {
    const remainingItems = new Set(after);
    return before.some(item => !remainingItems.has(item));
}

function getAllowedMinutes({ mode, limitMinutes }: BlockRule): number {
    return { off: Infinity, limit: limitMinutes ?? Infinity, always: 0 }[mode];
}

function isBlockRuleLessRestrictive(before: BlockRule, after: BlockRule): boolean {
    return getAllowedMinutes(after) > getAllowedMinutes(before) || (before.handoff && !after.handoff);
}

/** Returns each covered minute as an index into the week, where Monday 00:00 is 0. */
function listCoveredMinutes({ isoWeekdays, startMinuteOfDay, endMinuteOfDay }: ScheduleCondition): number[] {
    const isOvernight = endMinuteOfDay < startMinuteOfDay;
    const length = endMinuteOfDay - startMinuteOfDay + (isOvernight ? MINUTES_PER_DAY : 0);
    return isoWeekdays.flatMap(isoWeekday => {
        const startIndex = (isoWeekday - 1) * MINUTES_PER_DAY + startMinuteOfDay;
        return Array.from({ length }, (_, offset) => (startIndex + offset) % MINUTES_PER_WEEK);
    });
}

function isConditionLessRestrictive(before: GroupRule['condition'], after: GroupRule['condition']): boolean {
    if (before.type === 'limit') {
        return after.type !== 'limit' || after.limitMinutes > before.limitMinutes;
    }
    return after.type !== 'schedule' || hasRemovedItem(listCoveredMinutes(before), listCoveredMinutes(after));
}

function isGroupRuleLessRestrictive(before: GroupRule, after: GroupRule): boolean {
    return (
        hasRemovedItem(before.packageNames, after.packageNames) ||
        hasRemovedItem(before.services, after.services) ||
        isConditionLessRestrictive(before.condition, after.condition)
    );
}

/** True when `after` allows anything that `before` does not. Null stands for a setting that is off or absent. */
export function isLessRestrictive(before: GuardedSetting | null, after: GuardedSetting | null): boolean {
    switch (before?.type) {
        case undefined:
            return false;
        case 'filter':
            return after?.type !== 'filter' || (after.restoresAt ?? -Infinity) > (before.restoresAt ?? -Infinity);
        case 'blockRule':
            return after?.type !== 'blockRule' || isBlockRuleLessRestrictive(before.rule, after.rule);
        case 'groupRule':
            return after?.type !== 'groupRule' || isGroupRuleLessRestrictive(before.rule, after.rule);
        case 'ruleFile':
            // Only a page can tell what other selectors hide.
            return after?.type !== 'ruleFile' || after.version !== before.version;
        case 'lock':
            return after?.type !== 'lock' || after.confirmationDelayMs < before.confirmationDelayMs;
    }
}

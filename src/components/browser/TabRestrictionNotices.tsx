import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Service } from '../../filters/settings';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { Restriction } from '../../native/NativeBlocking';
import { NoticeBanner } from '../NoticeBanner';
import { StatePanel } from '../StatePanel';

interface TabRestrictionProps {
    service: Service;
    restriction: Restriction;
}

type RestrictionText = Pick<ComponentProps<typeof StatePanel>, 'icon' | 'title' | 'description'>;

/** The title gives the reason, and the description the effect and its end. */
function useRestrictionText({ service, restriction }: TabRestrictionProps): RestrictionText {
    const { t } = useTranslation();
    const { formatUpcomingTime } = useDateFormat();
    const { reason, groupLabel, endsAt } = restriction;
    const isSchedule = reason === 'schedule';
    return {
        icon: isSchedule ? CalendarClockIcon : HourglassIcon,
        title: t(`browser.restricted.${isSchedule ? 'schedule' : 'sharedLimit'}`, { name: groupLabel ?? '' }),
        description:
            endsAt === null
                ? t(`browser.restricted.${service}.withoutEnd`)
                : t(`browser.restricted.${service}.until`, { time: formatUpcomingTime(endsAt) }),
    };
}

export function TabRestrictionBanner(props: TabRestrictionProps): ReactElement {
    const { icon, title, description } = useRestrictionText(props);
    return <NoticeBanner icon={icon} tone="accent" message={title} detail={description} />;
}

export function ClosedTabPanel({ children, ...props }: TabRestrictionProps & { children?: ReactNode }): ReactElement {
    return <StatePanel {...useRestrictionText(props)}>{children}</StatePanel>;
}

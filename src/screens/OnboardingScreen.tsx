import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import SlidersHorizontalIcon from 'lucide-react-native/icons/sliders-horizontal';
import TimerIcon from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { ActionButton } from '../components/ActionButton';
import { FadeInView } from '../components/FadeInView';
import { IconSquare } from '../components/IconSquare';
import { LauncherIcon } from '../components/LauncherIcon';
import { Panel } from '../components/Panel';
import { Typography } from '../components/Typography';
import { APP_ICON, APP_NAME } from '../constants/app';
import { completeOnboarding } from '../storage/onboarding';
import { SPACING } from '../theme/metrics';

const CARDS = [
    { id: 'hidden', icon: EyeOffIcon },
    { id: 'switches', icon: SlidersHorizontalIcon },
    { id: 'blocking', icon: TimerIcon },
] as const;

export function OnboardingScreen(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useDispatch();

    return (
        <SafeAreaView edges={['top', 'bottom']} style={styles.fill}>
            <ScrollView contentContainerStyle={styles.scrollContent}>
                <FadeInView style={styles.content}>
                    <View style={styles.brand}>
                        <LauncherIcon source={APP_ICON} />
                        <Typography variant="heading">{APP_NAME}</Typography>
                    </View>
                    <Typography role="heading" variant="display" style={styles.headline}>
                        {t('onboarding.headline')}
                    </Typography>
                    {CARDS.map(({ id, icon }) => (
                        <Panel key={id} accessible style={styles.card}>
                            <IconSquare icon={icon} tone="accent" size={40} />
                            <View style={styles.fill}>
                                <Typography variant="heading">{t(`onboarding.cards.${id}.title`)}</Typography>
                                <Typography color="mutedText">{t(`onboarding.cards.${id}.description`)}</Typography>
                            </View>
                        </Panel>
                    ))}
                </FadeInView>
                <Typography variant="caption" color="mutedText" style={styles.notice}>
                    {t('common.nonAffiliation')}
                </Typography>
            </ScrollView>
            <ActionButton
                label={t('onboarding.start')}
                onPress={() => dispatch(completeOnboarding())}
                style={styles.button}
            />
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    scrollContent: { flexGrow: 1, paddingHorizontal: SPACING.lg },
    content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, paddingVertical: SPACING.xl },
    brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    headline: { marginTop: SPACING.xs, marginBottom: SPACING.md },
    card: { flexDirection: 'row' },
    notice: { textAlign: 'center' },
    button: { margin: SPACING.lg },
});

import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { InfoRow } from '../components/InfoRow';
import { RowGroup } from '../components/RowGroup';
import { ScreenLayout } from '../components/ScreenLayout';
import { Section } from '../components/Section';
import { SegmentedControl } from '../components/SegmentedControl';
import { useAppTheme } from '../context/AppThemeContext';
import { setAccent, setThemeMode } from '../storage/appearance';
import { useAppSelector } from '../storage/hooks';
import { ACCENT_IDS, createPalette, THEME_MODES } from '../theme/palette';

export function AppearanceScreen(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { colorScheme, palette } = useAppTheme();
    const appearance = useAppSelector(state => state.appearance);

    return (
        <ScreenLayout title={t('settings.appearance.title')} subtitle={t('settings.appearance.subtitle')}>
            <Section title={t('settings.appearance.theme')}>
                <SegmentedControl
                    label={t('settings.appearance.theme')}
                    values={THEME_MODES}
                    selectedValue={appearance.themeMode}
                    getLabel={themeMode => t(`settings.appearance.themeModes.${themeMode}`)}
                    onSelect={themeMode => dispatch(setThemeMode(themeMode))}
                />
            </Section>
            <Section title={t('settings.appearance.accent')}>
                <RowGroup>
                    {ACCENT_IDS.map(accentId => {
                        const title = t(`settings.appearance.accents.${accentId}`);
                        const isSelected = accentId === appearance.accentId;
                        const backgroundColor = createPalette(colorScheme, accentId).accent;
                        return (
                            <TouchableRipple
                                key={accentId}
                                role="radio"
                                aria-label={title}
                                aria-checked={isSelected}
                                onPress={() => dispatch(setAccent(accentId))}
                            >
                                <InfoRow
                                    title={title}
                                    leading={<View style={[styles.swatch, { backgroundColor }]} />}
                                    trailing={isSelected && <CheckIcon size={20} color={palette.accent} />}
                                />
                            </TouchableRipple>
                        );
                    })}
                </RowGroup>
            </Section>
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    swatch: { width: 24, height: 24, borderRadius: 12 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { useAppTheme } from '../context/AppThemeContext';
import { RADIUS, SPACING } from '../theme/metrics';
import { TEXT_VARIANTS } from '../theme/typography';
import { Typography } from './Typography';

export interface FormFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'mode' | 'style'> {
    label: string;
    errorMessage?: string;
    /** Shown opposite the label, for example a character count. */
    hint?: string;
}

export function FormField({ label, errorMessage, hint, ...inputProps }: FormFieldProps): ReactElement {
    const { palette } = useAppTheme();
    return (
        <View style={styles.field}>
            <View style={styles.header}>
                <Typography variant="captionStrong">{label}</Typography>
                {hint !== undefined && (
                    <Typography variant="caption" color="mutedText" isNumeric>
                        {hint}
                    </Typography>
                )}
            </View>
            <TextInput
                aria-label={label}
                {...inputProps}
                mode="outlined"
                error={errorMessage !== undefined}
                outlineStyle={styles.outline}
                contentStyle={inputProps.multiline && styles.multiline}
                style={[styles.input, { backgroundColor: palette.surface }]}
            />
            {errorMessage !== undefined && (
                <View accessible role="alert" aria-live="polite">
                    <Typography variant="caption" color="danger">
                        {errorMessage}
                    </Typography>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
    input: { fontSize: TEXT_VARIANTS.body.fontSize },
    outline: { borderRadius: RADIUS.md },
    multiline: { minHeight: 112, paddingTop: SPACING.md, paddingBottom: SPACING.md },
});

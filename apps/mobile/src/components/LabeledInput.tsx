import { space } from '@spinehound/tokens';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { InputBox, type InputBoxProps } from './InputBox';
import { useAnnouncement } from './useAnnouncement';

interface Props extends InputBoxProps {
  label: string;
  hint?: string;
  error?: string;
}

export function LabeledInput({ label, hint, error, ...props }: Props) {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <InputBox aria-label={label} invalid={Boolean(error)} {...props} />
      {error ? (
        <AppText role="alert" variant="small" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="small" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });

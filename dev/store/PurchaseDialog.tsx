import { Alert, Button, Modal, Platform, StyleSheet, Text, View } from 'react-native';
import { palettes, radius, size, space } from '@spinehound/tokens';
import { create } from 'zustand';

const TITLE = 'Dev store';
const colors = palettes.light;

interface ConfirmationRequest {
  message: string;
  resolve: (isConfirmed: boolean) => void;
}

const useDialog = create<{ request: ConfirmationRequest | null }>(() => ({ request: null }));

export function confirmPurchase(message: string): Promise<boolean> {
  return new Promise((resolve) => {
    if (Platform.OS === 'web') return useDialog.setState({ request: { message, resolve } });
    // iOS cannot present a second root-level Modal over an open sheet, but it can an alert.
    Alert.alert(TITLE, message, [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
      { text: 'Subscribe', onPress: () => resolve(true) },
    ]);
  });
}

/** The browser's counterpart of the store's payment sheet. */
export function PurchaseDialog() {
  const { request } = useDialog();
  if (!request) return null;

  const closeDialog = (isConfirmed: boolean) => {
    useDialog.setState({ request: null });
    request.resolve(isConfirmed);
  };

  return (
    <Modal transparent aria-label={TITLE} onRequestClose={() => closeDialog(false)}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text role="heading" style={styles.title}>
            {TITLE}
          </Text>
          <Text style={styles.message}>{request.message}</Text>
          <Button title="Subscribe" color={colors.info} onPress={() => closeDialog(true)} />
          <Button title="Cancel" color={colors.muted} onPress={() => closeDialog(false)} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    maxWidth: size.dialog,
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.medium,
    backgroundColor: colors.background,
  },
  title: { color: colors.text, fontSize: 18, fontWeight: '600' },
  message: { color: colors.text, fontSize: 15 },
});

import { space } from '@spinehound/tokens';
import type { StorePlatform } from '@spinehound/types';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { showToast } from '../../components/toast/toastQueue';
import { useRootNavigation } from '../../navigation/useRootNavigation';

interface Props {
  platform: StorePlatform;
  termsUrl: string | null;
  onNavigate: () => void;
}

/** The disclosures that both stores require beside a subscription's price. */
export function PurchaseTerms({ platform, termsUrl, onNavigate }: Props) {
  const { t } = useTranslation('billing');
  const navigation = useRootNavigation();

  function openUrl(url: string) {
    Linking.openURL(url).catch(() => showToast({ message: t('openFailed'), tone: 'danger' }));
  }

  function openPrivacy() {
    onNavigate();
    navigation.navigate('Privacy');
  }

  return (
    <View>
      <AppText variant="small" color="muted">
        {t('list.renewalTerms', { store: t(`stores.${platform}`) })}
      </AppText>
      <View style={styles.links}>
        {termsUrl !== null && (
          <Button variant="text" label={t('list.terms')} onPress={() => openUrl(termsUrl)} />
        )}
        <Button variant="text" label={t('list.privacy')} onPress={openPrivacy} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg },
});

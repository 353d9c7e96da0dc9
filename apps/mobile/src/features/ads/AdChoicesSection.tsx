import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Panel } from '../../components/Panel';
import { PanelRow } from '../../components/PanelRow';
import { Section } from '../../components/Section';
import { showToast } from '../../components/toast/toastQueue';
import type { Ads } from '../../services/ads';
import { useServices } from '../../services/useServices';
import { useAdConsent } from './adConsent';

export function AdChoicesSection() {
  const { t } = useTranslation('capacity', { keyPrefix: 'choices' });
  const { ads } = useServices();
  const requiresPrivacyOptions = useAdConsent((consent) => consent.requiresPrivacyOptions);
  if (!ads) return null;

  async function openPrivacyOptions(adService: Ads) {
    try {
      useAdConsent.setState(await adService.showPrivacyOptions());
    } catch {
      showToast({ tone: 'danger', message: t('privacyFailed') });
    }
  }

  async function composeReport(email: string) {
    const subject = encodeURIComponent(t('reportSubject'));
    const body = encodeURIComponent(t('reportBody'));
    try {
      await Linking.openURL(`mailto:${email}?subject=${subject}&body=${body}`);
    } catch {
      showToast({ tone: 'warning', message: t('reportFailed', { email }) });
    }
  }

  return (
    <Section title={t('title')}>
      <Panel>
        {requiresPrivacyOptions && (
          <PanelRow
            icon={ShieldCheck}
            title={t('privacy')}
            onPress={() => void openPrivacyOptions(ads)}
          />
        )}
        <PanelRow
          icon={Flag}
          title={t('report')}
          subtitle={t('reportDetail')}
          onPress={() => void composeReport(ads.reportEmail)}
        />
      </Panel>
    </Section>
  );
}

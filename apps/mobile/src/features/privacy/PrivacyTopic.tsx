import { space } from '@spinehound/tokens';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type Glyph } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import type { privacy } from '../../i18n/en/privacy';
import { useServices } from '../../services/useServices';

interface Props {
  topic: keyof typeof privacy.topics;
  icon: Glyph;
}

export function PrivacyTopic({ topic, icon, children }: PropsWithChildren<Props>) {
  const { t } = useTranslation('privacy');
  const { apiUrl } = useServices();
  const paragraphs = t(`topics.${topic}.paragraphs`, { returnObjects: true, webUrl: apiUrl });
  return (
    <Panel padded>
      <View style={styles.header}>
        <Icon glyph={icon} color="accent" />
        <AppText role="heading" aria-level={2} variant="subheading" style={styles.title}>
          {t(`topics.${topic}.title`)}
        </AppText>
      </View>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} color="muted" selectable>
          {paragraph}
        </AppText>
      ))}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
});

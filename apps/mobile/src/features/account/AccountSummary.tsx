import { getTint, radius, space } from '@spinehound/tokens';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { useAccount } from '../../session/useAccount';
import { createThemedStyles } from '../../theme/createThemedStyles';

export function AccountSummary() {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const { email } = useAccount();
  return (
    <Panel padded style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <AppText variant="heading" color="accent" allowFontScaling={false}>
          {email.charAt(0).toUpperCase()}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="small" color="muted">
          {t('signedInAs')}
        </AppText>
        <AppText variant="strong" selectable>
          {email}
        </AppText>
      </View>
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  avatar: {
    ...getTint(colors.accent),
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  text: { flex: 1, gap: space.xxs },
}));

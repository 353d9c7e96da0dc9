import { useLinkTo } from '@react-navigation/native';
import { space } from '@spinehound/tokens';
import { APP_LINK_SCHEME, platformStartResponseSchema, type ProviderName } from '@spinehound/types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { useServices } from '../../services/useServices';
import { useSessionManager } from '../../session/useSessionManager';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ProviderButton } from './ProviderButton';
import { useAuthRequest } from './useAuthRequest';
import { useSignInProviders } from './useSignInProviders';

export function PlatformSignIn() {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const linkTo = useLinkTo();
  const { signInBrowser } = useServices();
  const { publicApi } = useSessionManager();
  const providers = useSignInProviders();
  const { runRequest, isPending, errorMessage } = useAuthRequest();

  async function startSignIn(provider: ProviderName): Promise<void> {
    const { client } = signInBrowser;
    const response = await publicApi.post('/auth/platform/start', { provider, client });
    const { authorizationUrl, secret } = platformStartResponseSchema.parse(response.data);
    await signInBrowser.saveSecret(secret);
    const returnLink = await signInBrowser.open(authorizationUrl);
    if (returnLink) linkTo(returnLink.replace(`${APP_LINK_SCHEME}://`, '/'));
  }

  if (providers.length === 0) return null;
  return (
    <View style={styles.providers}>
      <View style={styles.divider}>
        <View style={styles.dividerLine} />
        <AppText variant="caption" color="muted">
          {t('signIn.divider')}
        </AppText>
        <View style={styles.dividerLine} />
      </View>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      {providers.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          disabled={isPending}
          onPress={() => runRequest(() => startSignIn(provider))}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  providers: { gap: space.md },
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  dividerLine: { flex: 1, height: 1, backgroundColor: colors.border },
}));

import appleLogo from '@iconify-icons/logos/apple';
import googleLogo from '@iconify-icons/logos/google-icon';
import { radius, size, space } from '@spinehound/tokens';
import type { ProviderName } from '@spinehound/types';
import { useTranslation } from 'react-i18next';
import { SvgXml } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { usePalette } from '../../theme/usePalette';

const LOGOS = { apple: appleLogo, google: googleLogo };
const CONTENT_COLORS = { apple: 'background', google: 'text' } as const;

/** Apple's guidelines ask for a black or white button, and Google's for its four-colour logo. */
export function ProviderButton({
  provider,
  ...props
}: TouchableProps & { provider: ProviderName }) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const colors = usePalette();
  const color = CONTENT_COLORS[provider];
  const { width, height, body } = LOGOS[provider];
  const logoXml = `<svg viewBox="0 0 ${width} ${height}">${body}</svg>`;
  return (
    <Touchable {...props} style={[styles.button, styles[provider]]}>
      <SvgXml xml={logoXml} width={18} height={18} fill={colors[color]} />
      <AppText variant="strong" color={color} style={styles.label}>
        {t(`signIn.${provider}`)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    minHeight: size.control,
    padding: space.sm,
    borderRadius: radius.medium,
  },
  apple: { backgroundColor: colors.text },
  google: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderStrong },
  label: { flexShrink: 1 },
}));

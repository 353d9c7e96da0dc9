import { getTint, radius, size, space } from '@spinehound/tokens';
import type { Library } from '@spinehound/types';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconAction } from '../../components/IconAction';
import { Panel } from '../../components/Panel';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useLibraryCounts } from './useLibraryCounts';
import { useLibraryFormatters } from './useLibraryFormatters';

interface Props {
  library: Library;
  onOpen: () => void;
  onOpenMenu: () => void;
}

export function LibraryListItem({ library, onOpen, onOpenMenu }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('libraries');
  const { formatSummary } = useLibraryFormatters();
  const counts = useLibraryCounts(library.id);
  return (
    <Panel style={styles.card}>
      <Touchable onPress={onOpen} style={styles.summary}>
        <View style={styles.iconTile}>
          <Icon glyph={LibraryBig} size={22} color="accent" />
        </View>
        <View style={styles.text}>
          <AppText variant="subheading">{library.name}</AppText>
          <View style={styles.details}>
            <AppText variant="small" color="muted">
              {formatSummary(counts)}
            </AppText>
            {library.shared && <Tag icon={Link} color="accent" label={t('library.shared')} />}
          </View>
        </View>
      </Touchable>
      <IconAction
        icon={Ellipsis}
        label={t('moreActions', { name: library.name })}
        onPress={onOpenMenu}
      />
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: space.md,
    paddingEnd: space.xs,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingEnd: 0,
    borderRadius: radius.medium,
    outlineOffset: -3,
  },
  iconTile: {
    ...getTint(colors.accent),
    alignItems: 'center',
    justifyContent: 'center',
    width: size.control,
    height: size.control,
    borderWidth: 1,
    borderRadius: radius.medium,
  },
  text: { flex: 1, gap: space.xxs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
}));

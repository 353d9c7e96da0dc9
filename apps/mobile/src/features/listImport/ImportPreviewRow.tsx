import type { SkipReason } from '@spinehound/logic';
import { radius, space } from '@spinehound/tokens';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconAction } from '../../components/IconAction';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { BookCaption } from '../books/BookCaption';
import type { DraftRow } from './draftRows';

interface Props {
  row: DraftRow;
  onToggle: (row: DraftRow) => void;
  onCorrect: (row: DraftRow) => void;
}

function SkipReasonTag({ reason }: { reason: SkipReason }) {
  const { t } = useTranslation('listImport');
  switch (reason.code) {
    case 'otherStatus':
      return <Tag label={t('skipReasons.otherStatus', { status: reason.status })} />;
    case 'alreadyOwned':
      return <Tag label={t('skipReasons.alreadyOwned', { ...reason })} />;
    default:
      return <Tag label={t(`skipReasons.${reason.code}`)} />;
  }
}

export function ImportPreviewRow({ row, onToggle, onCorrect }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('listImport');
  const { author, skipReason } = row.entry;
  const title = row.entry.title || t('preview.untitled');
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={row.isSelected}
        onPress={() => onToggle(row)}
        style={styles.target}
      >
        <View style={[styles.checkbox, row.isSelected && styles.checked]}>
          {row.isSelected && <Icon glyph={Check} size={16} color="onAccent" />}
        </View>
        <BookCaption title={title} author={author} muted={!row.isSelected}>
          {skipReason && <SkipReasonTag reason={skipReason} />}
          {row.isActive && <Tag color="accent" label={t('preview.willSearch')} />}
        </BookCaption>
      </Touchable>
      <IconAction
        label={t('preview.correct', { title })}
        icon={Pencil}
        onPress={() => onCorrect(row)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.xl,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  checkbox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.small,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));

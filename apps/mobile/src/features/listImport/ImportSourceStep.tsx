import type { BookList } from '@spinehound/logic';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LabeledInput } from '../../components/LabeledInput';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useServices } from '../../services/useServices';
import { useListSource, type SourceProblem } from './useListSource';

interface Props {
  text: string;
  onChangeText: (text: string) => void;
  onRead: (bookList: BookList) => void;
  onBack: () => void;
}

export function ImportSourceStep({ text, onChangeText, onRead, onBack }: Props) {
  const { t } = useTranslation('listImport');
  const { apiUrl, pickListFile } = useServices();
  const source = useListSource(onRead);

  function describeProblem(problem: SourceProblem): string {
    if ('lineNumber' in problem) return t(`problems.${problem.code}`, problem);
    if ('excerpt' in problem) return t(`problems.${problem.code}`, { excerpt: problem.excerpt });
    if ('limit' in problem) return t(`problems.${problem.code}`, { limit: problem.limit });
    return t(`problems.${problem.code}`);
  }

  function getTextError(): string | undefined {
    if (!source.textProblem) return undefined;
    return text.trim() === '' ? t('source.pasteMissing') : describeProblem(source.textProblem);
  }

  return (
    <Screen layout="form" title={t('source.title')} onBack={onBack}>
      <LabeledInput
        label={t('source.pasteLabel')}
        hint={t('source.pasteHint')}
        placeholder={t('source.pastePlaceholder')}
        error={getTextError()}
        value={text}
        onChangeText={(nextText) => {
          source.clearProblems();
          onChangeText(nextText);
        }}
        multiline
        autoCorrect={false}
        autoCapitalize="words"
        textAlignVertical="top"
        style={styles.textArea}
      />
      <Button label={t('source.preview')} onPress={() => source.readText(text)} />
      <Section title={t('source.fileSection')}>
        {source.fileProblem ? (
          <Notice
            tone="danger"
            message={t('source.failed')}
            detail={describeProblem(source.fileProblem)}
          />
        ) : (
          <AppText color="muted">{t('source.fileHint')}</AppText>
        )}
        {pickListFile ? (
          <Button
            variant="secondary"
            icon={FileUp}
            label={t('source.chooseFile')}
            loading={source.isReadingFile}
            onPress={() => void source.pickAndReadFile()}
          />
        ) : (
          <AppText selectable>{t('source.fileOnWeb', { url: apiUrl })}</AppText>
        )}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ textArea: { height: 180, lineHeight: 24 } });

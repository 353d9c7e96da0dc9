import type { Library } from '@spinehound/types';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { AppText } from '../../../components/AppText';
import { NameInput } from '../NameInput';
import type { NewShelfForm } from './useNewShelfForm';

interface Props {
  form: NewShelfForm;
  parent: Library | 'new';
  onSubmit: () => void;
}

export function NewShelfFields({ form, parent, onSubmit }: Props) {
  const { t } = useTranslation('libraries');
  const shelfInputRef = useRef<TextInput>(null);
  const { libraryField, shelfField } = form;
  return (
    <>
      {parent === 'new' ? (
        <NameInput
          entity="library"
          field={libraryField}
          autoFocus={libraryField.text === ''}
          enterKeyHint="next"
          onSubmitEditing={() => shelfInputRef.current?.focus()}
        />
      ) : (
        <AppText variant="strong">{t('shelf.newIn', { libraryName: parent.name })}</AppText>
      )}
      <NameInput
        ref={shelfInputRef}
        entity="shelf"
        field={shelfField}
        autoFocus={parent !== 'new'}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

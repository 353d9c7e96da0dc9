import { cleanBookText } from '@spinehound/logic';
import { MAX_NAME_LENGTH } from '@spinehound/types';
import { useState } from 'react';
import { useUnloadGuard } from '../../hooks/useUnloadGuard';

export type NameField = ReturnType<typeof useNameField>;

function findNameError(name: string) {
  if (name === '') return 'missing';
  return name.length > MAX_NAME_LENGTH ? 'tooLong' : undefined;
}

/** The state of a `NameInput`. */
export function useNameField(initialName = '') {
  const [text, setText] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const name = cleanBookText(text);
  const error = findNameError(name);
  const isDirty = text.trim() !== initialName;
  useUnloadGuard(isDirty);

  /** Returns the cleaned name, or null after showing the error. */
  function validateName(): string | null {
    setWasSubmitted(true);
    return error ? null : name;
  }

  function resetField(): void {
    setText(initialName);
    setWasSubmitted(false);
  }

  return {
    text,
    setText,
    error: error === 'missing' && !wasSubmitted ? undefined : error,
    isDirty,
    validateName,
    resetField,
  } as const;
}

import {
  assertImportSize,
  BookListError,
  readBookList,
  readBookListFile,
  type BookList,
  type BookListProblem,
} from '@spinehound/logic';
import { useState } from 'react';
import { useServices } from '../../services/useServices';

export type SourceProblem = BookListProblem | { code: 'unreadable' };

function getProblem(error: unknown): SourceProblem {
  return error instanceof BookListError ? error.problem : { code: 'unreadable' };
}

/** Reads pasted text or a picked file, and keeps the reason when either is refused. */
export function useListSource(onRead: (bookList: BookList) => void) {
  const { pickListFile } = useServices();
  const [textProblem, setTextProblem] = useState<SourceProblem>();
  const [fileProblem, setFileProblem] = useState<SourceProblem>();
  const [isReadingFile, setIsReadingFile] = useState(false);

  function clearProblems(): void {
    setTextProblem(undefined);
    setFileProblem(undefined);
  }

  function readText(text: string): void {
    try {
      onRead(readBookList(text));
    } catch (error) {
      setTextProblem(getProblem(error));
    }
  }

  async function pickAndReadFile(): Promise<void> {
    const file = await pickListFile?.();
    if (!file) return;
    clearProblems();
    setIsReadingFile(true);
    try {
      assertImportSize(file.byteCount);
      onRead(readBookListFile(await file.readBytes()));
    } catch (error) {
      setFileProblem(getProblem(error));
    } finally {
      setIsReadingFile(false);
    }
  }

  return { textProblem, fileProblem, isReadingFile, clearProblems, readText, pickAndReadFile };
}

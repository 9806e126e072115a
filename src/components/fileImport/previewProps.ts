import type { ImportChoices, ImportPreview } from '@/domain/fileImport/importPreview';

/** The props of each part of the preview that lets the user change how the file is read. */
export interface PreviewProps {
  preview: ImportPreview;
  choices: ImportChoices;
  onChange: (changes: ImportChoices) => void;
}

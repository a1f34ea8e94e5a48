import type { ReactNode } from 'react';
import { create } from 'zustand';

interface SheetOptions<Result> {
  title: string;
  /** A tall sheet keeps its height while its list loads or is filtered. */
  isTall?: boolean;
  renderContent(close: (result?: Result) => void): ReactNode;
}

export interface OpenSheet {
  id: number;
  title: string;
  isTall: boolean;
  content: ReactNode;
  dismiss(): void;
}

export const useSheetStore = create<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));

let nextSheetId = 0;

/** Opens a bottom sheet above any others. Resolves to undefined when the user dismisses it. */
export function openSheet<Result>({
  title,
  isTall = false,
  renderContent,
}: SheetOptions<Result>): Promise<Result | undefined> {
  return new Promise((resolve) => {
    const id = nextSheetId++;
    function close(result?: Result): void {
      useSheetStore.setState(({ sheets }) => ({
        sheets: sheets.filter((sheet) => sheet.id !== id),
      }));
      resolve(result);
    }
    const sheet: OpenSheet = {
      id,
      title,
      isTall,
      content: renderContent(close),
      dismiss: () => close(),
    };
    useSheetStore.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
  });
}

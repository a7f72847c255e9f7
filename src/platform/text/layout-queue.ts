import { createStore, type StoreApi } from 'zustand';

import { AppError } from '../../core/errors';
import type { MeasureRequest } from '../../core/ports/line-measurer';
import type { NativeLine } from './native-text';

/** Paragraphs that are mounted together and unmounted together. */
export interface LayoutBatch {
  id: number;
  paragraphs: LayoutParagraph[];
  handleTimeout(): void;
}

export interface LayoutParagraph {
  request: MeasureRequest;
  handleLayout(lines: readonly NativeLine[]): void;
}

/** The batches that await layout. It is outside React, so they survive a remount of the root. */
export type LayoutQueue = StoreApi<{ batches: LayoutBatch[]; nextBatchId: number }>;

export function createLayoutQueue(): LayoutQueue {
  return createStore(() => ({ batches: [] as LayoutBatch[], nextBatchId: 0 }));
}

/** Resolves with the native lines of each request, once the host has laid out all of them. */
export async function requestLayout(
  queue: LayoutQueue,
  requests: readonly MeasureRequest[],
): Promise<(readonly NativeLine[])[]> {
  const paragraphs: LayoutParagraph[] = [];
  const layouts = requests.map((request) => {
    // An empty Text emits no layout event on iOS.
    if (request.runs.every((run) => run.text === '')) return [];
    return new Promise<readonly NativeLine[]>((handleLayout) => paragraphs.push({ request, handleLayout }));
  });

  const { batches, nextBatchId: id } = queue.getState();
  const timeout = new Promise<never>((_, reject) => {
    const handleTimeout = () => reject(new AppError('unexpected', `text layout of batch ${id} timed out`));
    queue.setState({ batches: [...batches, { id, paragraphs, handleTimeout }], nextBatchId: id + 1 });
  });
  try {
    return await Promise.race([Promise.all(layouts), timeout]);
  } finally {
    queue.setState((state) => ({ batches: state.batches.filter((batch) => batch.id !== id) }));
  }
}

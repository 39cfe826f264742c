import { startTransition, useEffect, useState } from 'react';
import { LIST_PROPS } from './listProps';

/**
 * Only a screenful of `results` for a moment after `search` changes. The list then adds the rest in
 * batches, where it would otherwise replace several screens of rows at once.
 */
export function useTopFirst<Row>(results: Row[], search: string): Row[] {
  const [drawnFor, setDrawnFor] = useState(search);
  useEffect(() => startTransition(() => setDrawnFor(search)), [search]);
  return drawnFor === search ? results : results.slice(0, LIST_PROPS.initialNumToRender);
}

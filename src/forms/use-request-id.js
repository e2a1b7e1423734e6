import { useRef } from 'react';

import { createId } from '@/utils/create-id';

/**
 * Returns getRequestId(input), which repeats its id while `input` is unchanged. A retry after a lost response then
 * creates nothing twice, and an edited request is not mistaken for that retry.
 */
export function useRequestId() {
  const previousRequestRef = useRef(null);

  return (input) => {
    const inputJson = JSON.stringify(input);

    if (previousRequestRef.current?.inputJson !== inputJson) {
      previousRequestRef.current = { id: createId(), inputJson };
    }

    return previousRequestRef.current.id;
  };
}

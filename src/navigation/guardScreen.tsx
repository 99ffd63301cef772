import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';

/** A navigator's `screenLayout`: a screen that crashes leaves the others working. */
export function guardScreen({ children }: PropsWithChildren) {
  return <ErrorBoundary fillsScreen>{children}</ErrorBoundary>;
}

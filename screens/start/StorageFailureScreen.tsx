import type { ReactElement } from 'react';

import { UnsupportedSchemaError } from '@/services/storage/schema';

import { FailureScreen } from './FailureScreen';

interface StorageFailureScreenProps {
  readonly error: unknown;
  readonly onRetry: () => void;
}

export function StorageFailureScreen({ error, onRetry }: StorageFailureScreenProps): ReactElement {
  const advice =
    error instanceof UnsupportedSchemaError
      ? 'They were saved by a newer version of Citric. Update the app to open them.'
      : 'Check that your device has free storage, then try again.';
  return (
    <FailureScreen
      icon="database"
      title="Your banks could not be opened"
      message={`Nothing was changed or deleted. ${advice}`}
      onRetry={onRetry}
    />
  );
}

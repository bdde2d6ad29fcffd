import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Returns `record`, which must keep its identity between renders. A screen that deletes its record
 * and then leaves receives the last version until it unmounts, so that its exit transition does not
 * show the missing-record state.
 */
export function useRetainedRecord<Value>(record: Value | undefined): Value | undefined {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const [retainedRecord, setRetainedRecord] = useState(record);
  const isMissing = record === undefined;
  if (!isMissing && record !== retainedRecord) setRetainedRecord(record);

  useEffect(() => {
    if (!isMissing) return;
    // The deleting handler navigates after this render, but within the same task.
    const timer = setTimeout(() => {
      const isInStack = navigation.getState()?.routes.some(({ key }) => key === routeKey);
      if (isInStack) setRetainedRecord(undefined);
    });
    return () => clearTimeout(timer);
  }, [isMissing, navigation, routeKey]);

  return record ?? retainedRecord;
}

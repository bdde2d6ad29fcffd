import type { FieldErrorCode } from '../domain/formSchemas';
import { useTranslation } from './useTranslation';

/** Returns a function that translates the `message` of a form issue; see `FieldErrorCode`. */
export function useFieldErrorText(): (issueMessage: string | undefined) => string | undefined {
  const { t } = useTranslation();
  return (issueMessage) => {
    if (issueMessage === undefined) return undefined;
    const [code, maximum] = issueMessage.split(':');
    return t(`errors.field.${code as FieldErrorCode}`, { maximum });
  };
}

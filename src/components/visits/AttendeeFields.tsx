import { createAttendeeInput } from '../../domain/visits/visitDraft';
import { listFareCandidates } from '../../domain/visits/visitRecords';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import type { VisitFormState } from '../../hooks/visits/useVisitForm';
import { selectProfiles } from '../../store/selectors/profileSelectors';
import { ProfileChips } from '../profiles/ProfileChips';
import { Field } from '../ui/Field';
import { Column } from '../ui/Layout';
import { ListGroup, SwitchRow } from '../ui/ListRow';
import { AttendeeRow } from './AttendeeRow';

interface AttendeeFieldsProps {
  form: VisitFormState;
  isMissingInputShown: boolean;
}

export function AttendeeFields({ form, isMissingInputShown }: AttendeeFieldsProps) {
  const { t } = useTranslation();
  const profileCount = useAppSelector(selectProfiles).length;
  const { draft, quote, updateDraft } = form;
  const inputs = quote.attendees.map(({ input }) => input);
  const selectedIds = inputs.map(({ profileId }) => profileId);
  const isEmpty = inputs.length === 0;

  function toggleProfile(profileId: string): void {
    updateDraft({
      attendees: selectedIds.includes(profileId)
        ? inputs.filter((input) => input.profileId !== profileId)
        : [...inputs, createAttendeeInput(profileId)],
    });
  }

  return (
    <Column>
      {(profileCount > 1 || isEmpty) && (
        <Field
          label={t('visits.form.attendees')}
          error={isEmpty ? t('visits.form.missing.attendee') : undefined}
        >
          <ProfileChips selectedIds={selectedIds} onToggle={toggleProfile} />
        </Field>
      )}
      {!isEmpty && (
        <ListGroup>
          {quote.attendees.map((attendee) => (
            <AttendeeRow
              key={attendee.profile.id}
              attendee={attendee}
              isMissingInputShown={isMissingInputShown}
              onChange={(fields) =>
                updateDraft({
                  attendees: inputs.map((input) =>
                    input === attendee.input ? { ...input, ...fields } : input,
                  ),
                })
              }
            />
          ))}
          {listFareCandidates(quote).length > 0 && (
            <SwitchRow
              title={t('visits.form.keepFare')}
              subtitle={t('visits.form.keepFareHint')}
              value={draft.shouldKeepFares}
              onChange={(shouldKeepFares) => updateDraft({ shouldKeepFares })}
              testID="visit-keep-fare"
            />
          )}
        </ListGroup>
      )}
    </Column>
  );
}

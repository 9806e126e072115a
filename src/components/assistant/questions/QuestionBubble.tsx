import type { ReactNode } from 'react';
import { useI18n } from '@/context/I18nContext';
import { ACTIVITY_TYPES } from '@/domain/activities/activity';
import type { Choice } from '@/domain/assistant/conversation';
import { splitFullName } from '@/domain/fileImport/values/splitFullName';
import { MAX_TAG_NAME_LENGTH } from '@/domain/tags/tag';
import { ReplyBubble } from '../ReplyBubble';
import { ChoiceList, MAX_CHOICE_COUNT, type QuestionProps } from './ChoiceList';
import { ContactChoices } from './ContactChoices';
import { DateChoices } from './DateChoices';
import { DealChoices } from './DealChoices';
import { TextChoices } from './TextChoices';

export function QuestionBubble(props: QuestionProps): ReactNode {
  const { t } = useI18n();
  return (
    <ReplyBubble message={t(`assistant.questions.${props.question.field}`)}>
      <Choices {...props} />
    </ReplyBubble>
  );
}

function Choices(props: QuestionProps): ReactNode {
  const { t } = useI18n();
  const { stages, tags } = props.index;
  const suggestedTags = tags.slice(0, MAX_CHOICE_COUNT);
  const renderList = (choices: Choice[]): ReactNode => <ChoiceList {...props} choices={choices} />;

  switch (props.question.field) {
    case 'contactId':
      return <ContactChoices {...props} />;
    case 'dealId':
      return <DealChoices {...props} />;
    case 'date':
    case 'followUpDue':
      return <DateChoices {...props} />;
    case 'title':
      return <TextChoices {...props} buildAnswer={(title) => ({ title })} />;
    case 'name':
      return <TextChoices {...props} buildAnswer={splitFullName} />;
    case 'tagName':
      return (
        <TextChoices
          {...props}
          suggestions={suggestedTags.map(({ name }) => name)}
          maxLength={MAX_TAG_NAME_LENGTH}
          buildAnswer={(tagName) => ({ tagName })}
        />
      );
    case 'stageId':
      return renderList(
        stages.map(({ id, name }) => ({ id, label: name, answer: { stageId: id } })),
      );
    case 'activityType':
      return renderList(
        ACTIVITY_TYPES.map((id) => ({
          id,
          label: t(`activities.types.${id}`),
          answer: { activityType: id },
        })),
      );
    case 'status':
      return renderList(
        (['won', 'lost'] as const).map((id) => ({
          id,
          label: t(`deals.status.${id}`),
          answer: { status: id },
        })),
      );
    case 'criterion':
      return renderList([
        { id: 'followUp', label: t('map.filters.openFollowUp'), answer: { hasOpenFollowUp: true } },
        ...stages.map(({ id, name }) => ({ id, label: name, answer: { stageIds: [id] } })),
        ...suggestedTags.map(({ id, name }) => ({ id, label: name, answer: { tagIds: [id] } })),
      ]);
  }
}

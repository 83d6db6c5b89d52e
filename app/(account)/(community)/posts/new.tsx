import { PostSubjectSchema } from '@hourkin/domain/api/posts';
import { FileKindSchema } from '@hourkin/domain/media';
import { useLocalSearchParams } from 'expo-router';
import * as v from 'valibot';
import { NewPostScreen } from '@/components/feed/NewPostScreen';

type ParamName = 'badge' | 'member' | 'request' | 'event' | 'committee' | 'pick';

const NewPostRoute = () => {
  const { badge, member, request, event, committee, pick } =
    useLocalSearchParams<Partial<Record<ParamName, string>>>();
  const subject = { badge_code: badge, member_id: member, request_id: request, event_id: event };

  return (
    <NewPostScreen
      key={[...Object.values(subject), committee].join()}
      subject={v.parse(v.fallback(PostSubjectSchema, {}), subject)}
      committeeId={committee}
      initialPicker={v.is(FileKindSchema, pick) ? pick : undefined}
    />
  );
};

export default NewPostRoute;

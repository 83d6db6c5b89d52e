import { authRoutes } from '@hourkin/domain/api/auth';
import { eventRoutes } from '@hourkin/domain/api/events';
import { mediaRoutes } from '@hourkin/domain/api/media';
import { messageRoutes } from '@hourkin/domain/api/messages';
import { moderationRoutes } from '@hourkin/domain/api/moderation';
import { offerRoutes } from '@hourkin/domain/api/offers';
import { postRoutes } from '@hourkin/domain/api/posts';
import { addHours } from 'date-fns/addHours';
import { completeExchange, createAcceptedRequest } from '../../../../dev/exchanges';
import { createImage, createPdf, uploadFile } from '../../../../dev/files';
import { addMember, createTestCommunity } from '../../__tests__/support/testServer';

export const PERSONAL_TEXTS = {
  name: 'Zofia (Zosia) Wróbel',
  email: 'zofia.wrobel@example.org',
  bio: 'Retired midwife',
  requestDescription: 'My hip is mending slowly',
  place: 'Tanner’s Yard',
  privateDetails: 'Flat 4, key under the geranium',
  message: 'Ring the lower bell',
  givenReview: 'Careful with my roses',
  receivedReview: 'She made poppy seed cake',
  classDescription: 'My grandmother’s recipe',
  post: 'Back home from hospital',
  reply: 'I have a spare ladder',
  reportNote: 'He phones me late at night',
  attachedFileName: 'Discharge letter.pdf',
  unattachedFileName: 'Prescription.pdf',
};
const texts = PERSONAL_TEXTS;

const createProfile = async (member) => {
  await member.call(authRoutes.updateCurrentUser, { body: { bio: texts.bio } });
  await member.call(mediaRoutes.setAvatar, { body: await uploadFile(member, await createImage()) });
};

/** Leaves `member` at −120 minutes, Priya at +180 and Walter at −60. */
const createExchanges = async (member, { community, priya, walter }) => {
  const communityId = community.id;
  const request = {
    communityId,
    requester: member,
    volunteer: priya,
    title: `Weeding for ${texts.name}`,
    fields: {
      description: texts.requestDescription,
      place: texts.place,
      private_details: texts.privateDetails,
    },
  };
  const closedRequest = await completeExchange({
    ...request,
    minutes: 180,
    comment: texts.givenReview,
    volunteerComment: texts.receivedReview,
  });
  await completeExchange({ communityId, requester: walter, volunteer: member, minutes: 60 });
  const acceptedRequest = await createAcceptedRequest(request);
  await member.call(messageRoutes.sendMessage, {
    params: { id: acceptedRequest.id },
    body: { body: texts.message },
  });
  return { closedRequest, acceptedRequest };
};

const createFeedActivity = async (member, { params, walter }) => {
  const attachment = await uploadFile(member, createPdf({ name: texts.attachedFileName }));
  await uploadFile(member, createPdf({ name: texts.unattachedFileName }));
  await member.call(postRoutes.createPost, {
    params,
    body: { body: texts.post, attachments: [attachment] },
  });
  const mentioningPost = await walter.call(postRoutes.createPost, {
    params,
    body: {
      body: `Ask @${texts.name}`,
      mentions: [{ user_id: member.id, display_name: texts.name }],
    },
  });
  await member.call(postRoutes.createReply, {
    params: { id: mentioningPost.id },
    body: { body: texts.reply },
  });
  await member.call(moderationRoutes.createReport, {
    params,
    body: {
      subject_type: 'member',
      subject_id: walter.id,
      reason: 'other',
      note: texts.reportNote,
    },
  });
  return { mentioningPost };
};

const createClassAndProposal = async (member, { params }) => {
  const title = `Pierogi with ${texts.name}`;
  const starts_at = addHours(new Date(), 24).toISOString();
  const ends_at = addHours(starts_at, 2).toISOString();
  await member.call(offerRoutes.createOffer, {
    params,
    body: {
      title,
      starts_at,
      description: texts.classDescription,
      skill: 'cooking',
      seats: 4,
      minutes: 60,
    },
  });
  await member.call(eventRoutes.proposeEvent, {
    params,
    body: { title, starts_at, ends_at, type: 'event', description: `Write to ${texts.email}.` },
  });
};

/** Creates a community whose `member` has entered each of PERSONAL_TEXTS. Once for each server. */
export const createMemberWithHistory = async (serverUrl) => {
  const testCommunity = await createTestCommunity(serverUrl);
  const member = await addMember(serverUrl, testCommunity.community, {
    display_name: texts.name,
    email: texts.email,
  });
  await createProfile(member);
  await createClassAndProposal(member, testCommunity);
  return {
    ...testCommunity,
    ...(await createExchanges(member, testCommunity)),
    ...(await createFeedActivity(member, testCommunity)),
    member,
  };
};

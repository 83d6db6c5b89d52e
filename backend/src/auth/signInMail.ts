import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@hourkin/domain/codes';
import * as v from 'valibot';
import type { ServiceContext } from '../context';
import { getTranslator, LANGUAGES, type Language } from '../i18n';
import { defineJob } from '../jobs/job';
import { issueEmailCode } from './emailCodes';
import { UserEntity } from './entities';

export const SIGN_IN_PURPOSE = 'sign-in';

export const sendSignInMail = async (
  context: ServiceContext,
  {
    email,
    language,
    template,
  }: { email: string; language: Language; template: 'signIn' | 'confirm' },
): Promise<void> => {
  const t = getTranslator(language);
  const code = await issueEmailCode(context, { email, purpose: SIGN_IN_PURPOSE });
  const query = new URLSearchParams({ email, code }).toString();

  await context.mailer.sendMail({
    to: email,
    subject: t(`auth.codeMail.${template}.subject`),
    text: [
      t(`auth.codeMail.${template}.intro`),
      code,
      t('auth.codeMail.link'),
      `${context.settings.PUBLIC_URL}/magic-link?${query}`,
      t('auth.codeMail.validity', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES }),
      t('auth.codeMail.unexpected'),
    ].join('\n\n'),
  });
};

export const sendConfirmationMailJob = defineJob(
  'send_confirmation_mail',
  v.object({ userId: v.string(), language: v.picklist(LANGUAGES) }),
  async (context, { userId, language }) => {
    const user = await context.db.findOneByOrFail(UserEntity, { id: userId });
    if (user.email === null || user.email_confirmed_at !== null) return;
    await sendSignInMail(context, { email: user.email, language, template: 'confirm' });
  },
);

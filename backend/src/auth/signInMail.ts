import type { CodeIntent } from '@hourkin/domain/api/auth';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@hourkin/domain/codes';
import { LANGUAGES, type Language } from '@hourkin/domain/languages';
import * as v from 'valibot';
import type { ServiceContext } from '../context';
import { getTranslator } from '../i18n';
import { defineJob } from '../jobs/job';
import { issueEmailCode } from './emailCodes';
import { UserEntity } from './entities';

export const SIGN_IN_PURPOSE = 'sign-in';

interface CodeMail {
  email: string;
  language: Language;
  template: CodeIntent | 'change_email';
  code: string;
  link?: string;
}

export const sendCodeMail = (
  { mailer }: ServiceContext,
  { email, language, template, code, link }: CodeMail,
): Promise<void> => {
  const t = getTranslator(language);
  return mailer.sendMail({
    to: email,
    subject: t(`auth.codeMail.${template}.subject`),
    text: [
      t(`auth.codeMail.${template}.intro`),
      code,
      ...(link ? [t('auth.codeMail.link'), link] : []),
      t('auth.codeMail.validity', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES }),
      t('auth.codeMail.unexpected'),
    ].join('\n\n'),
  });
};

export const sendSignInMail = async (
  context: ServiceContext,
  { email, language, intent }: { email: string; language: Language; intent: CodeIntent },
): Promise<void> => {
  const code = await issueEmailCode(context, { email, purpose: SIGN_IN_PURPOSE });
  const query = new URLSearchParams({ email, code, ...(intent !== 'sign_in' && { intent }) });
  // A `verify` code is typed into an open form. Following a link would spend it on signing in.
  const link =
    intent === 'verify' ? undefined : `${context.settings.PUBLIC_URL}/magic-link?${query}`;
  await sendCodeMail(context, { email, language, template: intent, code, link });
};

export const sendConfirmationMailJob = defineJob(
  'send_confirmation_mail',
  v.object({ userId: v.string(), language: v.picklist(LANGUAGES) }),
  async (context, { userId, language }) => {
    const user = await context.db.findOneByOrFail(UserEntity, { id: userId });
    if (user.email === null || user.email_confirmed_at !== null) return;
    await sendSignInMail(context, { email: user.email, language, intent: 'confirm' });
  },
);

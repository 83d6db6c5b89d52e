import { describe, expect, test } from 'vitest';
import { findMentionQuery, insertMention, locateMentions } from '../mentions';

const createTarget = (name, id = name) => ({ user_id: id, display_name: name });

describe('locateMentions', () => {
  test.each([
    ['@Ana Ruiz and @Ana', ['Ana', 'Ana Ruiz'], ['Ana Ruiz', 'Ana']],
    ['@Anabel', ['Ana'], []],
    ['write to tom@Ana.org', ['Ana'], []],
    ['谢谢@美玲的帮助', ['美玲'], ['美玲']],
  ])('in "%s" with targets %j finds %j', (body, names, expectedNames) => {
    const mentions = locateMentions(
      body,
      names.map((name) => createTarget(name)),
    );
    expect(mentions.map((mention) => mention.display_name)).toEqual(expectedNames);
  });
});

describe('findMentionQuery', () => {
  test.each([
    ['Hello @', ''],
    ['Hello @Łukasz W', 'Łukasz W'],
    ['tom@example', undefined],
    ['@one two three', undefined],
  ])('at the end of "%s" finds %j', (body, expectedSearch) => {
    expect(findMentionQuery({ body, mentions: [] }, body.length)?.search).toBe(expectedSearch);
  });
});

test('insertMention keeps two members with the same name apart', () => {
  const body = '@s and @Sam';
  const text = { body, mentions: locateMentions(body, [createTarget('Sam', 'existing')]) };
  expect(insertMention(text, { offset: 0, search: 's' }, createTarget('Sam', 'new'))).toMatchObject(
    {
      body: '@Sam and @Sam',
      mentions: [{ user_id: 'new' }, { user_id: 'existing' }],
    },
  );
});

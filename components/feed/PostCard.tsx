import type { Post } from '@hourkin/domain/api/posts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InkCard } from '@/components/brand/InkCard';
import { EventInlineCard } from '@/components/events/EventInlineCard';
import { DocumentChip } from '@/components/media/DocumentChip';
import { ImageGrid } from '@/components/media/ImageGrid';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Row';
import { useActiveSheet } from '@/hooks/useActiveSheet';
import { AchievementSummary } from './AchievementSummary';
import { PostByline } from './PostByline';
import { PostFooter } from './PostFooter';
import { PostSheets, type PostSheetName } from './PostSheets';
import { PostText } from './PostText';

interface PostCardProps {
  post: Post;
  /** On the post's own page: the text is not folded, and nothing links to that page. */
  isDetail?: boolean;
  /** Called after the post is deleted or its author is blocked. */
  onRemoved?: () => void;
}

export const PostCard = ({ post, isDetail = false, onRemoved }: PostCardProps) => {
  const { t } = useTranslation();
  const sheets = useActiveSheet<PostSheetName>();
  // Sheets mount on first use. The id stops matching when a list recycles the card.
  const [sheetsPostId, setSheetsPostId] = useState<string | null>(null);

  const { achievement, attachments } = post;
  const documents = attachments.filter(({ kind }) => kind === 'document');
  const hasByline = isDetail || post.body !== '' || achievement?.member.id !== post.author_id;
  const Surface = achievement ? InkCard : Card;

  const openMenu = () => {
    setSheetsPostId(post.id);
    sheets.openSheet('menu');
  };

  return (
    <View role="article" aria-label={t('feed.post.label', { name: post.author.display_name })}>
      <Surface>
        {post.hidden && (
          <Callout
            icon="eye-off-outline"
            title={t('feed.post.hiddenTitle')}
            message={t('feed.post.hiddenMessage')}
          />
        )}
        {achievement && <AchievementSummary achievement={achievement} />}
        {achievement && hasByline && <Divider />}
        {hasByline && <PostByline post={post} />}
        {post.body !== '' && <PostText text={post} isFoldable={!isDetail} />}
        <ImageGrid images={attachments.filter(({ kind }) => kind === 'image')} />
        {documents.length > 0 && (
          <Row isWrapping>
            {documents.map((attachment) => (
              <DocumentChip key={attachment.id} attachment={attachment} />
            ))}
          </Row>
        )}
        {post.event && <EventInlineCard key={post.event.id} event={post.event} />}
        <PostFooter post={post} isDetail={isDetail} onOpenMenu={openMenu} />
      </Surface>
      {/* Outside the surface, because an InkCard would give the sheets its dark palette. */}
      {sheetsPostId === post.id && <PostSheets post={post} sheets={sheets} onRemoved={onRemoved} />}
    </View>
  );
};

import { postRoutes } from '@hourkin/domain/api/posts';
import { handleCommand, handleJson, type RouteHandler } from '../http/handlers';
import { previewAchievement } from './achievements';
import { hidePost, pinPost, unhidePost, unpinPost } from './moderation';
import { getPost, listHiddenPosts, listPinnedPosts, listPosts } from './queries';
import { createReply, deleteReply, getReply, listReplies } from './replies';
import { createPost, deletePost, updatePost } from './service';
import { listThanks, setThanks } from './thanks';

export const postHandlers: RouteHandler[] = [
  handleJson(postRoutes.listPosts, (context, { query }) => listPosts(context, query)),
  handleJson(postRoutes.listPinnedPosts, (context, { query }) => listPinnedPosts(context, query)),
  handleJson(postRoutes.listHiddenPosts, (context, { query }) => listHiddenPosts(context, query)),
  handleJson(postRoutes.getPost, (context, { params }) => getPost(context, params.id)),
  handleJson(postRoutes.previewAchievement, (context, { query }) =>
    previewAchievement(context, query),
  ),
  handleCommand(postRoutes.createPost, {
    execute: (context, { body }) => createPost(context, body),
    load: getPost,
  }),
  handleCommand(postRoutes.updatePost, {
    execute: (context, { params, body }) => updatePost(context, params.id, body),
    load: getPost,
  }),
  handleCommand(postRoutes.deletePost, {
    execute: (context, { params }) => deletePost(context, params.id),
  }),
  handleCommand(postRoutes.setThanks, {
    execute: (context, { params, body }) => setThanks(context, params.id, body.has_thanked),
    load: getPost,
  }),
  handleJson(postRoutes.listThanks, (context, { params, query }) =>
    listThanks(context, params.id, query),
  ),
  handleCommand(postRoutes.hidePost, {
    execute: (context, { params }) => hidePost(context, params.id),
    load: getPost,
  }),
  handleCommand(postRoutes.unhidePost, {
    execute: (context, { params }) => unhidePost(context, params.id),
    load: getPost,
  }),
  handleCommand(postRoutes.pinPost, {
    execute: (context, { params }) => pinPost(context, params.id),
    load: getPost,
  }),
  handleCommand(postRoutes.unpinPost, {
    execute: (context, { params }) => unpinPost(context, params.id),
    load: getPost,
  }),
  handleJson(postRoutes.listReplies, (context, { params, query }) =>
    listReplies(context, params.id, query),
  ),
  handleCommand(postRoutes.createReply, {
    execute: (context, { params, body }) => createReply(context, params.id, body.body),
    load: getReply,
  }),
  handleCommand(postRoutes.deleteReply, {
    execute: (context, { params }) => deleteReply(context, params.id),
  }),
];

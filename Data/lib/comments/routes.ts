import { id } from '../fields';
import { pageOf, paging, route } from '../route';
import { commentSchema, commentText } from './schema';

export const commentRoutes = {
  listComments: route({
    method: 'GET',
    path: '/items/:itemId/comments',
    summary: "An item's comments, newest first",
    access: 'stock.read',
    kind: 'comment',
    input: { itemId: id, ...paging },
    reply: pageOf(commentSchema),
  }),
  addComment: route({
    method: 'PUT',
    path: '/items/:itemId/comments/:id',
    summary: 'Comment on an item',
    access: 'stock.read',
    kind: 'comment',
    input: { itemId: id, id, text: commentText },
    reply: commentSchema,
  }),
};

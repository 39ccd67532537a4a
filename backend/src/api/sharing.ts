import { API_PREFIX } from '@guestbook/domain/routeKey';
import { urlSignature } from '../services/callers';
import { readOutline } from '../services/pages/outline';
import { readProperty } from '../services/properties/views';
import { htmlReply, route } from './pipeline/route';
import { ownsProperty } from './properties';

const signScope = ({ id }: { id: string }) => `sign ${id}`;

export const sharingRoutes = [
  route('GET /properties/:id/share', {
    caller: 'staff',
    authorize: ownsProperty,
    async handle({ db, env, caller }, { params }) {
      const { devices, pages } = await readOutline(db, params.id);
      const signature = urlSignature(env, caller, signScope(params));
      return {
        devices,
        visiblePages: pages.filter(({ visible }) => visible).length,
        signUrl: `${env.publicUrl}${API_PREFIX}/properties/${params.id}/sign?sig=${signature}`,
      };
    },
  }),

  route('GET /properties/:id/sign', {
    caller: 'staff',
    signedScope: signScope,
    authorize: ownsProperty,
    async handle(ctx, _input, grant) {
      const { signPage } = await import('../services/properties/sign');
      const html = await signPage(await readProperty(ctx, grant));
      return htmlReply(html);
    },
  }),
];

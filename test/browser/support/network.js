/** Fails every API request. The page's own files still load, as an installed app's do. */
export const blockApi = (context) =>
  context.route('**/*', (route, request) =>
    ['xhr', 'fetch'].includes(request.resourceType()) ? route.abort('internetdisconnected') : route.fallback(),
  );

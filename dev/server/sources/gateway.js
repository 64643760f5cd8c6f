// Contains "+", "/" and "=", so a client that does not encode it exactly once is refused.
export const SERVICE_KEY = 'sample+service/key==';

/** A Fastify hook that answers an unknown key as apis.data.go.kr does. */
export async function checkServiceKey({ query }, reply) {
  if (query.serviceKey === SERVICE_KEY) return undefined;
  const cmmMsgHeader = {
    errMsg: 'SERVICE_KEY_IS_NOT_REGISTERED_ERROR',
    returnAuthMsg: '등록되지 않은 서비스키',
    returnReasonCode: '30',
  };
  return reply.code(403).send({ OpenAPI_ServiceResponse: { cmmMsgHeader } });
}

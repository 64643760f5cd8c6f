/** The one key that every API of the public data portal shares. */
export const DATA_GO_KR_CREDENTIAL = {
  parameter: 'serviceKey',
  configName: 'serviceKey',
  variableName: 'DATA_GO_KR_SERVICE_KEY',
};

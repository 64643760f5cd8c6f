import * as v from 'valibot';
import { deleteResource, serverReminderSchema } from './reminders.js';

const deviceSchema = v.object({ channel: v.string(), reminders: v.array(serverReminderSchema) });

export const createDevicesApi = (httpClient) => ({
  async putDevice(installId, device) {
    const { data } = await httpClient.put(`/devices/${installId}`, device);
    return v.parse(deviceSchema, data);
  },

  deleteDevice: (installId) => deleteResource(httpClient, `/devices/${installId}`),
});

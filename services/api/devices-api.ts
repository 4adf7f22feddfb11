import type { AxiosInstance } from 'axios';

interface Device {
  token: string;
  platform: 'ios' | 'android';
}

export async function putDevice(httpClient: AxiosInstance, device: Device): Promise<void> {
  await httpClient.put('/devices', device);
}

export async function deleteDevice(httpClient: AxiosInstance, token: string): Promise<void> {
  await httpClient.delete(`/devices/${encodeURIComponent(token)}`);
}

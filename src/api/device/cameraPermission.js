import {VisionCamera} from 'react-native-vision-camera';

/** Whether the camera may be used, asking the user if the system still allows that. */
export async function requestCamera() {
  if (VisionCamera.cameraPermissionStatus === 'authorized') return true;
  return VisionCamera.requestCameraPermission().catch(() => false);
}

export { createRecordingNotifier as createBrowserNotifier } from '../../standIns/recordingNotifier';

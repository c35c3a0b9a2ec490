// The version of the format in which data is stored, in Firestore and on the device.

export const FORMAT_VERSION = 1;

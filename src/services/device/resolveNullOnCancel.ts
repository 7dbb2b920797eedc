import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** The system pickers report cancellation as a rejection. */
export async function resolveNullOnCancel<T>(
  selection: Promise<T>,
): Promise<T | null> {
  try {
    return await selection;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

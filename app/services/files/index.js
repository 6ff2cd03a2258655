export const createFiles = () => ({ async wipe() {} });
export async function wipeFiles() {}

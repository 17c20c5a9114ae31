/** A local file in the form that FormData takes. */
export const uploadPart = async (uri, name, type) => ({ uri, name, type });

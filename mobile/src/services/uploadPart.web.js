export async function uploadPart(uri, name, type) {
  return new File([await (await fetch(uri)).blob()], name, { type });
}

import { photoSuggestions } from "@companion/core/pantry";
import { useEffect, useState } from "react";
import { ApiFailure } from "../api/client.js";
import { detectFoods } from "../api/media.js";
import { askForCamera, askForCameraAgain, isCameraDenied } from "../services/camera.js";
import { isOnline } from "../services/connectivity.js";
import { shrinkPhoto } from "../services/photos.js";
import { pantry } from "./pantry.js";
import { usePremiumGate } from "./premium.js";

async function openCamera(ask) {
  if (!(await isOnline())) return { stage: "offline" };
  return { stage: (await ask()) ? "camera" : "denied" };
}

const begin = async () =>
  (await isCameraDenied()) ? { stage: "denied" } : openCamera(askForCamera);

/** `stage` is opening, denied, offline, camera, reading, unreadable, nothing or choosing. */
export function usePantrySnap() {
  const passGate = usePremiumGate();
  const [flow, setFlow] = useState({ stage: "opening" });

  useEffect(() => {
    begin().then(setFlow);
  }, []);

  async function read(getPhoto) {
    if (!passGate("photoAdd")) return;
    let photo;
    try {
      photo = await getPhoto();
      if (!photo) return;
      setFlow({ stage: "reading" });
      const foods = photoSuggestions(await detectFoods(await shrinkPhoto(photo)), pantry.items());
      setFlow({ stage: foods.length ? "choosing" : "nothing", foods });
    } catch (error) {
      setFlow(error instanceof ApiFailure ? { stage: "offline", photo } : { stage: "unreadable" });
    }
  }

  return {
    ...flow,
    read,
    tryAgain: () => (flow.photo ? read(() => flow.photo) : begin().then(setFlow)),
    allowCamera: () => passGate("photoAdd") && openCamera(askForCameraAgain).then(setFlow),
  };
}

// The parts of the phone that a test sets, each behind the interface of its library.
import { useEffect, useImperativeHandle } from "react";
import { View } from "react-native";
import { create } from "zustand";

const useConnection = create(() => ({ isConnected: true }));

export const device = {
  /** Call inside `act` while the app is open. */
  setOnline: (isConnected) => useConnection.setState({ isConnected }),
  reset() {
    device.setOnline(true);
    device.keychain = new Map();
    device.camera = { status: "undetermined", answer: "granted", prompts: 0 };
    device.files = new Map();
    device.sharedFile = null;
    device.pickedFile = null;
  },
};

export const netInfo = {
  configure() {},
  refresh: async () => useConnection.getState(),
  useNetInfo: () => useConnection(),
};

export const secureStore = {
  getItemAsync: async (key) => device.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void device.keychain.set(key, value),
  deleteItemAsync: async (key) => void device.keychain.delete(key),
};

async function cameraPermission() {
  const { status } = device.camera;
  return { status, granted: status === "granted", canAskAgain: status !== "denied" };
}

function CameraView({ ref, onCameraReady, onBarcodeScanned }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: "photo", width: 3000, height: 4000 }),
  }));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a camera starts once
  useEffect(() => onCameraReady?.(), []);
  return <View testID="camera" onBarcodeScanned={onBarcodeScanned} />;
}

export const camera = {
  CameraView,
  Camera: {
    getCameraPermissionsAsync: cameraPermission,
    requestCameraPermissionsAsync() {
      if (device.camera.status === "undetermined") {
        device.camera.prompts += 1;
        device.camera.status = device.camera.answer;
      }
      return cameraPermission();
    },
  },
};

export const imageManipulator = {
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate(source) {
      let uri = source;
      return {
        resize: (size) => (uri += ` resized to ${Object.entries(size).flat().join(" ")}`),
        renderAsync: async () => ({ saveAsync: async () => ({ uri }) }),
      };
    },
  },
};

class Entry {
  constructor(...parts) {
    this.uri = parts.join("/");
  }
  #held = () => [...device.files.keys()].filter((uri) => uri.startsWith(this.uri));
  get exists() {
    return this.#held().length > 0;
  }
  get size() {
    return device.files.get(this.uri).length;
  }
  create = () => this.write("");
  write = (text) => device.files.set(this.uri, text);
  text = async () => device.files.get(this.uri);
  delete = () => this.#held().forEach((uri) => device.files.delete(uri));
}

export const fileSystem = { File: Entry, Directory: Entry, Paths: { cache: "cache" } };

export const sharing = { shareAsync: async (uri) => (device.sharedFile = device.files.get(uri)) };

export const documentPicker = {
  async getDocumentAsync() {
    if (device.pickedFile === null) return { canceled: true, assets: null };
    const uri = "cache/DocumentPicker/picked";
    device.files.set(uri, device.pickedFile);
    return { canceled: false, assets: [{ uri }] };
  },
};

export default { title: "Settings", profile: "Profile" };

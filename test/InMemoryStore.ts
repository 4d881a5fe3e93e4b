export { FakeStore as InMemoryStore } from '../dev/device/FakeStore';

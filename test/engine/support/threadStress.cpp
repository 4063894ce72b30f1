// Runs two control threads, the render thread and the MIDI thread against one engine, and prints
// the note counts that the ports received as JSON.

#include <array>
#include <atomic>
#include <cstdio>
#include <random>
#include <thread>

#include "Engine.h"

namespace {

using namespace citric;

constexpr uint32_t kBufferFrameCount = 128;
constexpr int kMinNoteCount = 2000;

void callRandomControlMethod(Engine& engine, std::minstd_rand& random) {
  const int value = static_cast<int>(random() % 16);
  // Note 36 + value at velocity 100, with a gate of 12 or 27 ticks.
  const uint32_t row = (36 + value) | 100 << 8 | (value % 2 ? 27 : 12) << 16;
  const std::array<uint32_t, 4> rows{row, row + 1, 0, row + 2};
  switch (random() % 9) {
    case 0: engine.setStepTable(rows.data(), 1 + value % 4, 3 + value % 2); break;
    case 1: engine.setTempo(60 + value * 100); break;
    case 2: engine.setMidiChannel(1 + value); break;
    case 3: engine.setMuted(value % 2); break;
    case 4: engine.noteOn(36 + value, 100, value, value % 2); break;
    case 5: engine.noteOff(); break;
    case 6: engine.startPlayback(); break;
    case 7: engine.stopPlayback(); break;
    default: engine.getStatus(); engine.isIdle();
  }
}

}  // namespace

int main() {
  Engine engine;
  MidiOutputQueue queue(1e9);
  std::atomic<bool> isRunning{true};

  const auto runControlThread = [&](unsigned seed) {
    for (std::minstd_rand random(seed); isRunning; std::this_thread::yield()) {
      callRandomControlMethod(engine, random);
    }
  };
  std::thread firstControlThread(runControlThread, 1);
  std::thread secondControlThread(runControlThread, 2);
  std::thread renderThread([&] {
    std::array<float, kBufferFrameCount> samples{};
    for (int64_t frameIndex = 0; isRunning; frameIndex += kBufferFrameCount) {
      queue.push(engine.renderFrames(samples.data(), kBufferFrameCount),
                 {0, -frameIndex, kDefaultSampleRate});
      std::this_thread::yield();
    }
  });

  int noteOnCount = 0;
  int noteOffCount = 0;
  const auto countMessage = [&](const TimedMidiMessage& message) {
    (isNoteOn(message.bytes) ? noteOnCount : noteOffCount)++;
  };
  for (int drainCount = 1; noteOnCount < kMinNoteCount; drainCount++) {
    queue.drain(countMessage);
    if (drainCount % 100 == 0) queue.releasePortNotes(countMessage);
    std::this_thread::yield();
  }

  isRunning = false;
  firstControlThread.join();
  secondControlThread.join();
  renderThread.join();
  queue.drain(countMessage);
  queue.push(engine.releaseNotes(), {0, 0, kDefaultSampleRate});
  queue.drain(countMessage);
  std::printf("{\"noteOnCount\":%d,\"noteOffCount\":%d}\n", noteOnCount, noteOffCount);
}

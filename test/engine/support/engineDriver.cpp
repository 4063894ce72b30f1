// Runs the commands that EngineScript.ts writes to stdin, one per line. Prints one JSON record per
// line, and writes recorded audio to file descriptor 3 as 32-bit floats.

#include <algorithm>
#include <cmath>
#include <cstdio>
#include <cstdlib>
#include <iostream>
#include <map>
#include <new>
#include <sstream>
#include <stdexcept>
#include <string>
#include <vector>

#include "Engine.h"

namespace {

using namespace citric;

constexpr double kNanosecondsPerSecond = 1e9;
constexpr int kAudioFileDescriptor = 3;

size_t allocationCount = 0;

/// An engine with the state that a platform keeps beside it.
struct Instance {
  Engine engine;
  MidiOutputQueue queue{kNanosecondsPerSecond};
  double sampleRate = kDefaultSampleRate;
  int64_t frameIndex = 0;
  /// The frame that is heard at host time 0.
  int64_t anchorFrameIndex = 0;
  int portIndex = 0;
};

class Driver {
 public:
  void runCommand(const std::string& name, const std::vector<double>& values) {
    Instance& instance = instances_[engineIndex_];
    Engine& engine = instance.engine;
    const auto getInteger = [&](size_t index) { return static_cast<int>(values.at(index)); };
    const auto getFlag = [&](size_t index) { return values.at(index) != 0; };
    const auto send = [&](const TimedMidiMessage& message) {
      std::printf(R"({"type":"port","portIndex":%d,"hostTime":%lld,)", instance.portIndex,
                  static_cast<long long>(message.hostTime));
      printBytes(message.bytes);
    };

    if (name == "selectEngine") {
      engineIndex_ = getInteger(0);
    } else if (name == "setStepTable") {
      const std::vector<uint32_t> rows(values.begin() + 1, values.end());
      const bool isAccepted = engine.setStepTable(rows.data(), rows.size(), getInteger(0));
      std::printf("{\"type\":\"table\",\"isAccepted\":%s}\n", formatFlag(isAccepted));
    } else if (name == "setSampleRate") {
      instance.sampleRate = values.at(0);
      engine.setSampleRate(instance.sampleRate);
    } else if (name == "setTempo") {
      engine.setTempo(values.at(0));
    } else if (name == "setMidiChannel") {
      engine.setMidiChannel(getInteger(0));
    } else if (name == "setMuted") {
      engine.setMuted(getFlag(0));
    } else if (name == "noteOn") {
      engine.noteOn(getInteger(0), getInteger(1), values.at(2), getFlag(3));
    } else if (name == "noteOff") {
      engine.noteOff();
    } else if (name == "startPlayback") {
      engine.startPlayback();
    } else if (name == "stopPlayback") {
      engine.stopPlayback();
    } else if (name == "render") {
      for (int remaining = getInteger(0); remaining > 0; remaining -= getInteger(1)) {
        renderBuffer(instance, std::min(remaining, getInteger(1)), nullptr);
      }
    } else if (name == "renderHost") {
      const HostPosition host{getFlag(1), values.at(2), values.at(3),
                              getFlag(4), values.at(5), values.at(6)};
      renderBuffer(instance, getInteger(0), &host);
    } else if (name == "releaseNotes") {
      const MidiEventList& events = engine.releaseNotes();
      pushEvents(instance, events);
      printEvents(instance, events);
    } else if (name == "setAnchorFrame") {
      instance.anchorFrameIndex = getInteger(0);
    } else if (name == "drainQueue") {
      instance.queue.drain(send);
    } else if (name == "changePort") {
      instance.queue.releasePortNotes(send);
      instance.portIndex++;
    } else if (name == "recordAudio") {
      audioFile_ = fdopen(kAudioFileDescriptor, "wb");
    } else if (name == "readStatus") {
      printStatus(engine);
    } else {
      throw std::invalid_argument("Unknown command: " + name);
    }
  }

 private:
  static const char* formatFlag(bool flag) { return flag ? "true" : "false"; }

  static void printBytes(const MidiMessage& bytes) {
    std::printf("\"bytes\":[%d,%d,%d]}\n", bytes[0], bytes[1], bytes[2]);
  }

  static void pushEvents(Instance& instance, const MidiEventList& events) {
    const int64_t frameOffset = instance.anchorFrameIndex - instance.frameIndex;
    instance.queue.push(events, {0, frameOffset, instance.sampleRate});
  }

  void printEvents(const Instance& instance, const MidiEventList& events) const {
    for (const MidiEvent& event : events) {
      std::printf(R"({"type":"midi","engineIndex":%d,"frame":%lld,)", engineIndex_,
                  static_cast<long long>(instance.frameIndex + event.frameOffset));
      printBytes(event.bytes);
    }
  }

  void printStatus(const Engine& engine) const {
    const TransportStatus status = engine.getStatus();
    std::printf(R"({"type":"status","isPlaying":%s,"tempo":%.17g,"stepIndex":%d,"isIdle":%s,)"
                "\"renderAllocationCount\":%zu,\"totalAllocationCount\":%zu}\n",
                formatFlag(status.isPlaying), status.tempo, status.stepIndex,
                formatFlag(engine.isIdle()), renderAllocationCount_, allocationCount);
  }

  void renderBuffer(Instance& instance, int frameCount, const HostPosition* host) {
    // The exact size exposes an overrun to AddressSanitizer, and NaN exposes an unwritten sample.
    std::vector<float> samples(frameCount, NAN);
    const size_t previousAllocationCount = allocationCount;
    const MidiEventList& events =
        host ? instance.engine.renderFrames(samples.data(), frameCount, *host)
             : instance.engine.renderFrames(samples.data(), frameCount);
    pushEvents(instance, events);
    renderAllocationCount_ += allocationCount - previousAllocationCount;

    printEvents(instance, events);
    if (audioFile_) std::fwrite(samples.data(), sizeof(float), samples.size(), audioFile_);
    instance.frameIndex += frameCount;
  }

  std::map<int, Instance> instances_;
  int engineIndex_ = 0;
  size_t renderAllocationCount_ = 0;
  std::FILE* audioFile_ = nullptr;
};

}  // namespace

void* operator new(size_t size) {
  allocationCount++;
  return std::malloc(size);
}
void operator delete(void* memory) noexcept { std::free(memory); }
void operator delete(void* memory, size_t) noexcept { std::free(memory); }

int main() {
  std::ios::sync_with_stdio(false);
  Driver driver;
  for (std::string line; std::getline(std::cin, line);) {
    std::istringstream words(line);
    std::string name;
    words >> name;
    std::vector<double> values;
    // Unlike operator>>, strtod reads "NaN" and "Infinity".
    for (std::string word; words >> word;) values.push_back(std::strtod(word.c_str(), nullptr));
    driver.runCommand(name, values);
  }
}

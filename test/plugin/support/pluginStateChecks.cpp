// Runs the check named by the first argument on the real PluginState and Engine.
#include <cstdio>
#include <cstdlib>
#include <functional>
#include <map>
#include <string>
#include <thread>
#include <vector>

#include "PluginState.hpp"

#define EXPECT(condition)                                                \
  if (!(condition)) {                                                    \
    std::fprintf(stderr, "line %d: expected %s\n", __LINE__, #condition); \
    std::exit(1);                                                        \
  }

namespace {

using citric::SavedState;
using Notes = std::vector<int>;

constexpr int kDefaultNote = 36;

uint32_t createRow(uint32_t noteNumber) { return noteNumber | 100 << 8 | 12 << 16; }

struct Instance {
  citric::Engine engine;
  citric::PluginState state{engine, {{createRow(kDefaultNote)}, 4, 1, ""}};
  int lastStatusByte = 0;

  int getRevision() const { return state.getEditorState().revision; }

  void edit(uint32_t firstNote, uint32_t secondNote, const std::string& document) {
    state.setStepTable(getRevision(), {createRow(firstNote), createRow(secondNote)}, 4);
    state.setDocument(getRevision(), document);
  }

  /// Returns the note-ons of two steps at 120 BPM and 48 kHz.
  Notes playTwoSteps() {
    Notes notes;
    std::vector<float> samples(500);
    citric::HostPosition host;
    engine.renderFrames(samples.data(), 500, host);
    host.isPlaying = true;
    for (int frame = 0; frame < 11500; frame += 500) {
      host.beatPosition = frame / 24000.0;
      for (const citric::MidiEvent& event : engine.renderFrames(samples.data(), 500, host)) {
        if (!citric::isNoteOn(event.bytes)) continue;
        notes.push_back(event.bytes[1]);
        lastStatusByte = event.bytes[0];
      }
    }
    return notes;
  }
};

SavedState createSavedState(uint32_t firstNote, uint32_t secondNote, const std::string& document) {
  Instance instance;
  instance.edit(firstNote, secondNote, document);
  return instance.state.save();
}

void expectRefusal(const std::string& damagedState) {
  Instance instance;
  instance.state.restore({damagedState, ""});
  EXPECT(instance.state.getEditorState().hasRefusedState);
  EXPECT(instance.state.save().state == damagedState);
}

void checkDefaultState() { EXPECT(Instance().playTwoSteps() == Notes(2, kDefaultNote)); }

void checkRestore() {
  Instance original;
  original.edit(40, 43, "{\"name\":\"\xC3\xA9\"}");
  original.state.setMidiChannel(0, 5);

  Instance restored;
  EXPECT(restored.state.restore(original.state.save()));
  EXPECT(restored.playTwoSteps() == Notes({40, 43}));
  EXPECT(restored.lastStatusByte == 0x94);
  EXPECT(restored.state.getEditorState().document == "{\"name\":\"\xC3\xA9\"}");
  EXPECT(restored.state.save() == original.state.save());
}

/// Users' projects hold this layout. Never change the bytes: a changed layout needs a new version.
void checkVersion1State() {
  using namespace std::string_literals;
  // Version, channel, steps per beat and row count; five rows; the document; the checksum.
  const std::string state =
      "\x01\x00\x00\x00\x05\x00\x00\x00\x03\x00\x00\x00\x05\x00\x00\x00"
      "\x1C\x7F\x0C\x01\x37\x40\x1B\x00\x2D\x40\x1B\x00\x2D\x40\x0C\x00\x00\x00\x00\x00"
      "{}"
      "\x02\x0D\x3E\x2C"s;

  Instance instance;
  instance.state.restore({state, ""});
  EXPECT(!instance.state.getEditorState().hasRefusedState);
  EXPECT(instance.state.getEditorState().document == "{}");
  EXPECT(instance.playTwoSteps() == Notes({28, 55}));
  EXPECT(instance.lastStatusByte == 0x94);
  EXPECT(instance.state.save().state == state);
}

void checkEqualRestore() {
  Instance instance;
  instance.edit(40, 43, "a");
  EXPECT(!instance.state.restore(instance.state.save()));
  EXPECT(instance.getRevision() == 0);
}

void checkIndependence() {
  Instance first, second;
  first.edit(40, 43, "a");
  EXPECT(second.playTwoSteps() == Notes(2, kDefaultNote));
  EXPECT(second.state.getEditorState().document.empty());
}

void checkOutdatedEditor() {
  Instance instance;
  const int outdatedRevision = instance.getRevision();
  const SavedState preset = createSavedState(40, 43, "preset");
  instance.state.restore(preset);

  instance.state.setDocument(outdatedRevision, "outdated");
  instance.state.setStepTable(outdatedRevision, {createRow(50)}, 4);
  instance.state.setMidiChannel(outdatedRevision, 9);
  EXPECT(instance.state.save() == preset);
  EXPECT(instance.playTwoSteps() == Notes({40, 43}));
}

void checkDamagedBytes() {
  const std::string state = createSavedState(40, 43, "document").state;
  for (size_t offset = 0; offset < state.size(); offset++) {
    expectRefusal(state.substr(0, offset));
    for (int bit = 0; bit < 8; bit++) {
      std::string damagedState = state;
      damagedState[offset] = static_cast<char>(damagedState[offset] ^ (1 << bit));
      expectRefusal(damagedState);
    }
  }
}

void checkInvalidContent() {
  using namespace citric::state_codec;
  expectRefusal(encodeState({{}, 4, 1, ""}));
  expectRefusal(encodeState({{0xFFFFFFFF}, 4, 1, ""}));
  expectRefusal(encodeState({{createRow(40)}, 5, 1, ""}));
  expectRefusal(encodeState({std::vector<uint32_t>(17, createRow(40)), 4, 1, ""}));

  const auto encodeWords = [](const std::vector<uint32_t>& words) {
    std::string bytes;
    for (const uint32_t word : words) appendWord(bytes, word);
    appendWord(bytes, computeChecksum(bytes));
    return bytes;
  };
  expectRefusal(encodeWords({kVersion + 1, 1, 4, 1, createRow(40)}));
  expectRefusal(encodeWords({kVersion, 1, 4, 0xFFFFFFFF, createRow(40)}));
}

void checkRefusalRoundTrip() {
  Instance original;
  original.edit(40, 43, "edited");
  original.state.restore({"damaged", ""});
  original.edit(50, 52, "ignored");
  EXPECT(original.playTwoSteps().empty());

  Instance reloaded;
  reloaded.state.restore(original.state.save());
  EXPECT(reloaded.state.save().state == "damaged");
  reloaded.state.discardRefusedState(reloaded.getRevision());
  EXPECT(reloaded.state.getEditorState().document == "edited");
  EXPECT(reloaded.playTwoSteps() == Notes({40, 43}));
}

void checkConcurrentSave() {
  Instance instance;
  std::thread editor([&] {
    for (uint32_t count = 0; count < 2000; count++) {
      instance.edit(24 + count % 36, 40, std::string(count, 'x'));
    }
  });
  for (int count = 0; count < 2000; count++) {
    const SavedState saved = instance.state.save();
    EXPECT(citric::state_codec::decodeState(saved.state).has_value());
    instance.state.restore(saved);
  }
  editor.join();
}

}  // namespace

int main(int, char** arguments) {
  const std::map<std::string, std::function<void()>> checks{
      {"defaultState", checkDefaultState},     {"restore", checkRestore},
      {"equalRestore", checkEqualRestore},     {"independence", checkIndependence},
      {"outdatedEditor", checkOutdatedEditor}, {"damagedBytes", checkDamagedBytes},
      {"invalidContent", checkInvalidContent}, {"refusalRoundTrip", checkRefusalRoundTrip},
      {"concurrentSave", checkConcurrentSave}, {"version1State", checkVersion1State},
  };
  checks.at(arguments[1])();
}

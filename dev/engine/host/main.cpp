// Runs engine and simulation requests for the dev server and the command line, one JSON value a line.
//
// Usage:  cyclora_host DATA_DIRECTORY [THREAD_COUNT [MEMORY_BUDGET_MB]]
// Input:  {"id": 1, "request": {"type": ..., "params": ...}}
//         {"id": 1, "command": "pause" | "resume" | "cancel"}
// Output: {"id": 1, "progress": {"stage": ..., "fraction": ...}}
//         {"id": 1, "response": "<JSON>"}
// Requests run concurrently. At the end of the input, those still running are cancelled.
#include <csignal>
#include <future>
#include <iostream>
#include <map>
#include <mutex>
#include <thread>

#include "api/json_conversion.hpp"
#include "api/requests.hpp"
#include "codecs/desktop_codecs.hpp"
#include "simulation/simulation_requests.hpp"

namespace cyclora {
namespace {

struct RunningRequest {
  std::shared_ptr<JobControl> control;
  std::future<void> completion;
};

void printMessage(const nlohmann::json& message) {
  static std::mutex outputMutex;
  const std::lock_guard lock(outputMutex);
  std::cout << message << std::endl;
}

void runRequest(int id, const nlohmann::json& request, const EngineEnvironment& environment,
                const std::shared_ptr<JobControl>& control) {
  static const RequestHandlers simulationHandlers = getSimulationHandlers();
  const auto printProgress = [id](Stage stage, double fraction) {
    printMessage({{"id", id}, {"progress", {{"stage", stage}, {"fraction", fraction}}}});
  };
  const std::string response =
      simulationHandlers.contains(request.value("type", ""))
          ? dispatchRequest(simulationHandlers, request.dump(), JobContext(environment, control))
          : executeRequest(request.dump(), environment, control, printProgress);
  printMessage({{"id", id}, {"response", response}});
}

void applyCommand(const std::string& command, JobControl& control) {
  if (command == "pause") control.pause();
  if (command == "resume") control.resume();
  if (command == "cancel") control.cancel();
}

void serveRequests(const EngineEnvironment& environment) {
  std::map<int, RunningRequest> requests;
  for (std::string line; std::getline(std::cin, line);) {
    std::erase_if(requests, [](const auto& entry) {
      return entry.second.completion.wait_for(std::chrono::seconds(0)) == std::future_status::ready;
    });
    const nlohmann::json message = nlohmann::json::parse(line);
    const int id = message.at("id");
    if (message.contains("request")) {
      const auto control = std::make_shared<JobControl>();
      requests[id] = {
          control, std::async(std::launch::async, runRequest, id, message["request"], environment, control)};
    } else if (requests.contains(id)) {
      applyCommand(message.at("command"), *requests[id].control);
    }
  }
  for (const auto& [id, request] : requests) request.control->cancel();
}

}  // namespace
}  // namespace cyclora

int main(int argumentCount, char** arguments) {
  if (argumentCount < 2) {
    std::cerr << "usage: cyclora_host DATA_DIRECTORY [THREAD_COUNT [MEMORY_BUDGET_MB]]\n";
    return 2;
  }
  // When the parent process ends, the end of the input cancels the requests, which remove their partial
  // files.
  std::signal(SIGPIPE, SIG_IGN);
  std::signal(SIGINT, SIG_IGN);
  // A write past the file size limit then fails like any other.
  std::signal(SIGXFSZ, SIG_IGN);
  std::cin.tie(nullptr);

  cyclora::EngineEnvironment environment;
  environment.dataDirectory = std::filesystem::absolute(arguments[1]);
  environment.threadCount =
      argumentCount > 2 ? std::stoi(arguments[2]) : static_cast<int>(std::thread::hardware_concurrency());
  if (argumentCount > 3) environment.memoryBudgetBytes = std::stoul(arguments[3]) << 20;
  environment.codecs = cyclora::createDesktopCodecs();
  cyclora::serveRequests(environment);
}
